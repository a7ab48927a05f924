#!/bin/sh
# Renders every PNG in this directory from logo.svg. Requires rsvg-convert (librsvg).
set -eu
cd "$(dirname "$0")"

# sed scripts that recolour the logo.
LIGHT=''
DARK='s/#1c1917/#fafaf9/; s/#a8a29e/#78716c/'
WHITE='s/#[0-9a-f]\{6\}/#ffffff/'

# Arguments: file name, image size and logo size in pixels, sed script, optional background colour.
render_image() {
  margin=$((($2 - $3) / 2))
  sed "$4" logo.svg | rsvg-convert --output "$1" --page-width "$2" --page-height "$2" \
    --width "$3" --height "$3" --left "$margin" --top "$margin" --background-color "${5:-none}"
}

render_image icon.png 1024 832 "$LIGHT" '#f5f5f4'
# iOS draws its own background behind the dark icon.
render_image icon-dark.png 1024 832 "$DARK"
# Android's launcher mask is only guaranteed to keep a centred circle of 61% of the width.
render_image adaptive-icon.png 1024 560 "$LIGHT"
render_image adaptive-icon-monochrome.png 1024 560 "$WHITE"
render_image notification-icon.png 96 96 "$WHITE"
render_image splash.png 1024 1024 "$LIGHT"
render_image splash-dark.png 1024 1024 "$DARK"
render_image favicon.png 96 96 "$LIGHT" '#f5f5f4'
