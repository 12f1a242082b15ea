<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name" translatable="false">Takesheet</string>
  <string name="widget_band_name">The band is playing</string>
  <string name="widget_band_description">See what your band last listened to, and record a take.</string>
  <string name="widget_album_name">Play an album</string>
  <string name="widget_album_description">Play the album with the newest take.</string>
  <string name="widget_open_app">Open Takesheet to sign in</string>

  <string-array name="voice_record_phrases">
    <item>record a take</item>
    <item>new take</item>
    <item>recorder</item>
  </string-array>

  <string-array name="voice_play_phrases">
    <item>play an album</item>
    <item>latest album</item>
  </string-array>
</resources>
