<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="background">@color/dark_background</color>
  <color name="text_primary">@color/dark_text_primary</color>
  <color name="text_muted">@color/dark_text_muted</color>
</resources>
