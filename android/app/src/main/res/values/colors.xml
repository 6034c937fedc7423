<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#F1F3F6</color>
    <color name="app_primary">#0B5C8E</color>
    <color name="ic_launcher_background">#0B5C8E</color>
</resources>
