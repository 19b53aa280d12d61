<resources>
  <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
    <item name="colorAccent">@color/primary</item>
    <item name="android:windowBackground">@color/background</item>
    <!-- Fields draw their own background, and AppCompat's can crash React Native's TextInput. -->
    <item name="android:editTextBackground">@android:color/transparent</item>
    <item name="editTextBackground">@android:color/transparent</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_background</item>
  </style>

  <style name="WidgetLabel" parent="">
    <item name="android:layout_width">wrap_content</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:ellipsize">end</item>
    <item name="android:maxLines">1</item>
    <item name="android:textColor">@color/text_secondary</item>
    <item name="android:textSize">13sp</item>
  </style>

  <style name="WidgetValue" parent="WidgetLabel">
    <item name="android:fontFeatureSettings">tnum</item>
    <item name="android:textColor">@color/text_primary</item>
    <item name="android:textStyle">bold</item>
  </style>

  <style name="WidgetRow" parent="">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:layout_marginBottom">10dp</item>
  </style>

  <style name="WidgetBar" parent="android:Widget.ProgressBar.Horizontal">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">8dp</item>
    <item name="android:layout_marginTop">5dp</item>
  </style>
</resources>
