<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="background">#f7f7f4</color>
  <color name="text_primary">#23211d</color>
  <color name="text_muted">#66605a</color>
  <color name="accent">#ff492f</color>
  <color name="text_on_accent">#1a0c07</color>

  <!-- The album widget is dark in both appearances. -->
  <color name="dark_background">#120a06</color>
  <color name="dark_text_primary">#ffe2d9</color>
  <color name="dark_text_muted">#c08a7c</color>
</resources>
