#!/bin/bash
# Xcode build phase: stops a release whose entitlements would name a missing or stale
# host, because Xcode ignores a failed pre-action.
set -e

[[ "$CONFIGURATION" == Release ]] || exit 0

# Sets NODE_BINARY from .xcode.env.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

link_host=$("$NODE_BINARY" "$SRCROOT/../scripts/printLinkHost.mjs")
if [[ "$TILIA_LINK_HOST" != "$link_host" ]]; then
  echo "error: TILIA_LINK_HOST is \"$TILIA_LINK_HOST\", but TILIA_API_URL has the host \"$link_host\". Build the Tilia scheme again." >&2
  exit 1
fi
