#!/bin/bash
# Pre-action of the Tilia scheme. A build phase would be too late: Xcode has read
# the build settings by then.
set -e

# Sets NODE_BINARY from .xcode.env.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

link_host=$("$NODE_BINARY" "$SRCROOT/../scripts/printLinkHost.mjs")
echo "TILIA_LINK_HOST = $link_host" >"$SRCROOT/Tilia/LinkHost.xcconfig"
