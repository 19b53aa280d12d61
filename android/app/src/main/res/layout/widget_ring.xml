<!-- Text sizes are in dp because the ring cannot grow with the font scale. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="match_parent">

  <ImageView
    android:id="@+id/ring"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:importantForAccessibility="no"
    android:scaleType="fitCenter" />

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:gravity="center"
    android:orientation="vertical">

    <TextView
      android:id="@+id/ring_value"
      style="@style/WidgetValue"
      android:text="@string/widget_empty_value"
      android:textSize="24dp" />

    <TextView
      android:id="@+id/ring_caption"
      style="@style/WidgetLabel"
      android:text="@string/widget_empty_caption"
      android:textSize="11dp" />
  </LinearLayout>
</FrameLayout>
