<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_background"
  android:gravity="center_vertical"
  android:orientation="vertical"
  android:padding="16dp">

  <ImageView
    android:layout_width="44dp"
    android:layout_height="44dp"
    android:layout_marginBottom="12dp"
    android:importantForAccessibility="no"
    android:src="@drawable/logo" />

  <TextView style="@style/WidgetText.Message" android:text="@string/widget_open_app" />
</LinearLayout>
