<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@+id/listening_row"
  android:layout_width="match_parent"
  android:layout_height="wrap_content"
  android:background="?android:attr/selectableItemBackground"
  android:gravity="center_vertical"
  android:minHeight="52dp"
  android:orientation="horizontal">

  <ImageView
    android:id="@+id/cover"
    android:layout_width="44dp"
    android:layout_height="44dp"
    android:layout_marginEnd="12dp"
    android:importantForAccessibility="no" />

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical">

    <TextView android:id="@+id/title" style="@style/WidgetText.Title" />

    <TextView android:id="@+id/detail" style="@style/WidgetText" android:layout_marginTop="2dp" />
  </LinearLayout>
</LinearLayout>
