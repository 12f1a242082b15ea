<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="widget_band_name">La banda escucha</string>
  <string name="widget_band_description">Mira lo último que ha escuchado tu banda y graba una toma.</string>
  <string name="widget_album_name">Reproducir un álbum</string>
  <string name="widget_album_description">Reproduce el álbum con la toma más reciente.</string>
  <string name="widget_open_app">Abre Takesheet para iniciar sesión</string>

  <string-array name="voice_record_phrases">
    <item>grabar una toma</item>
    <item>nueva toma</item>
    <item>grabadora</item>
  </string-array>

  <string-array name="voice_play_phrases">
    <item>reproducir un álbum</item>
    <item>último álbum</item>
  </string-array>
</resources>
