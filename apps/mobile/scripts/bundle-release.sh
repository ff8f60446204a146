#!/usr/bin/env bash
# Builds the minified JavaScript bundle of each platform and prints its size and that of its assets.
set -euo pipefail
cd "$(dirname "$0")/.."

export TENMOONS_API_URL="${TENMOONS_API_URL:-https://photos.example.com}"
output_directory=build/bundles
icon_font=../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf

# Prints the total size in bytes of the image and font files under the given paths.
count_asset_bytes() {
  find "$@" -type f \( -name '*.webp' -o -name '*.png' -o -name '*.jpg' -o -name '*.ttf' \) -exec cat {} + | wc -c
}

rm -rf "$output_directory"
for platform in android ios; do
  mkdir -p "$output_directory/$platform"
  bundle="$output_directory/$platform/index.bundle"
  react-native bundle --platform "$platform" --dev false --minify true --entry-file index.js \
    --bundle-output "$bundle" --assets-dest "$output_directory/$platform" >/dev/null

  native_assets=(android/app/src)
  if [ "$platform" = ios ]; then
    # The widget extension has its own copy of the fonts.
    native_assets=(ios/Tenmoons*/ src/assets/fonts)
  fi
  asset_bytes=$(count_asset_bytes "$output_directory/$platform" "${native_assets[@]}" src/assets/fonts "$icon_font")
  echo "$platform: bundle $(wc -c <"$bundle") bytes, images and fonts $asset_bytes bytes"
done
