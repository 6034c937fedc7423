<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#000000</color>
    <color name="app_primary">#6DB8EA</color>
</resources>
