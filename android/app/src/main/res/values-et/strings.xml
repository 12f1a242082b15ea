<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="widget_band_name">Bänd kuulab</string>
  <string name="widget_band_description">Vaata, mida su bänd viimati kuulas, ja salvesta võte.</string>
  <string name="widget_album_name">Esita album</string>
  <string name="widget_album_description">Esita kõige uuema võttega album.</string>
  <string name="widget_open_app">Sisselogimiseks ava Takesheet</string>

  <string-array name="voice_record_phrases">
    <item>salvesta võte</item>
    <item>uus võte</item>
    <item>salvesti</item>
  </string-array>

  <string-array name="voice_play_phrases">
    <item>esita album</item>
    <item>viimane album</item>
  </string-array>
</resources>
