<?xml version="1.0" encoding="utf-8"?>
<!-- Voice commands. The icon menu's shortcuts are dynamic: see SystemSnapshot.kt. -->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetClass="app.takesheet.VoiceCommandActivity"
      android:targetPackage="app.takesheet">
      <parameter android:name="feature" android:key="feature" />
    </intent>
  </capability>

  <shortcut android:shortcutId="RECORD_TAKE">
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/voice_record_phrases" />
    </capability-binding>
  </shortcut>
  <shortcut android:shortcutId="PLAY_ALBUM">
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/voice_play_phrases" />
    </capability-binding>
  </shortcut>
</shortcuts>
