#!/bin/sh
# Renders the PNG icons from assets/icon/app.svg. Requires rsvg-convert and ImageMagick.
set -eu
cd "$(dirname "$0")/.."

source_path=assets/icon/app.svg
catalog_directory=ios/Nameplate/Images.xcassets

# Arguments: the size in pixels and the output path.
render_rounded_icon() {
  rsvg-convert --width 1024 "$source_path" |
    convert - \( -size 1024x1024 xc:black -fill white -draw 'roundrectangle 0,0 1023,1023 230,230' \) \
      -alpha off -compose CopyOpacity -composite -compose Over -resize "$1x$1" -strip "PNG32:$2"
}

# The App Store rejects an icon that has an alpha channel.
rsvg-convert --width 1024 "$source_path" |
  convert - -alpha off -strip "PNG24:$catalog_directory/AppIcon.appiconset/AppIcon.png"

render_rounded_icon 192 "$catalog_directory/LaunchIcon.imageset/LaunchIcon@2x.png"
render_rounded_icon 288 "$catalog_directory/LaunchIcon.imageset/LaunchIcon@3x.png"

# Android 7 has no adaptive icons.
for density_and_size in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  render_rounded_icon "${density_and_size#*:}" \
    "android/app/src/main/res/mipmap-${density_and_size%:*}/ic_launcher.png"
done
