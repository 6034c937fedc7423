#!/bin/bash
# An Xcode build phase. Adds the values that depend on package.json or on the build configuration
# to the built app's Info.plist.

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

set -euo pipefail

plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

app_version=$("$NODE_BINARY" --print 'require(process.argv[1]).version' "$SRCROOT/../package.json")
plutil -replace CFBundleShortVersionString -string "$app_version" "$plist_path"
plutil -replace CFBundleVersion -string "$app_version" "$plist_path"

# Only a debug build may use cleartext HTTP, to reach Metro and the development backend.
if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development servers.' "$plist_path"
fi
