#!/bin/bash
# The Xcode build phase that writes the version in app.json, and a debug build's network keys, to the built Info.plist.
set -euo pipefail

plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
version=$(plutil -extract expo.version raw -o - "$SRCROOT/../app.json")

plutil -replace CFBundleShortVersionString -string "$version" "$plist_path"
plutil -replace CFBundleVersion -string "$version" "$plist_path"
if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connect to the development server on your computer.' "$plist_path"
fi
