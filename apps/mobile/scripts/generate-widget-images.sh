#!/usr/bin/env bash
# Writes the widgets' native copies of the week, moon and size images. Needs ImageMagick and cwebp.
set -euo pipefail
cd "$(dirname "$0")/.."

readonly SOURCE_DIRECTORY=src/assets/images
readonly ANDROID_DIRECTORY=android/app/src/main/res/drawable-nodpi
readonly IOS_CATALOG=ios/TenmoonsWidget/Images.xcassets
readonly CATALOG_INFO='"info": { "author": "xcode", "version": 1 }'

# Arguments: image key, width in pixels.
write_android_image() {
  cwebp -quiet -m 6 -q 75 -alpha_q 70 -resize "$2" 0 "$SOURCE_DIRECTORY/$1.webp" \
    -o "$ANDROID_DIRECTORY/widget_${1//[\/-]/_}.webp"
}

# Arguments: image key, output file name, then ImageMagick options.
write_ios_image() {
  local image_set="$IOS_CATALOG/$1.imageset"
  mkdir -p "$image_set"
  convert "$SOURCE_DIRECTORY/$1.webp" "${@:3}" -strip "$image_set/$2"
  echo "{ \"images\": [{ \"filename\": \"$2\", \"idiom\": \"universal\" }], $CATALOG_INFO }" \
    >"$image_set/Contents.json"
}

for group in weeks moons sizes; do
  rm -rf "${IOS_CATALOG:?}/$group" "$ANDROID_DIRECTORY/widget_${group}_"*
  mkdir -p "$IOS_CATALOG/$group"
  echo "{ \"properties\": { \"provides-namespace\": true }, $CATALOG_INFO }" \
    >"$IOS_CATALOG/$group/Contents.json"

  for source_path in "$SOURCE_DIRECTORY/$group"/*.webp; do
    image_key="$group/$(basename "$source_path" .webp)"
    if [[ $group == sizes ]]; then
      write_android_image "$image_key" 72
      write_ios_image "$image_key" image.png -resize 60x60
    else
      write_android_image "$image_key" 360
      # JPEG has no transparency, so crop to the opaque disc; the widget clips it to a circle.
      write_ios_image "$image_key" image.jpg -background '#E9A0CC' -alpha remove \
        -gravity center -crop 89x89%+0+0 +repage -resize 320x320 -quality 76
    fi
  done
done
