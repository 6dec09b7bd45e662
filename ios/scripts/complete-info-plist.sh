#!/bin/bash
# Xcode build phase: adds the entries that vary by build to the built app's Info.plist.
set -e

# Sets NODE_BINARY from .xcode.env.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

version_output=$(cd "$SRCROOT/.." && "$NODE_BINARY" scripts/printAppVersion.mjs)
read -r version build_number <<<"$version_output"
plutil -replace CFBundleShortVersionString -string "$version" "$info_plist"
plutil -replace CFBundleVersion -string "$build_number" "$info_plist"

# Metro and the services of `npm run dev` use cleartext HTTP.
if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$info_plist"
fi
