<resources>
  <string name="app_name">Stepmint</string>
  <string name="step_service_channel">Step counting</string>
  <string name="step_service_title">Counting your steps</string>
  <string name="step_service_text">Tap to see how today is going.</string>
  <string name="widget_small_name">Daily ring</string>
  <string name="widget_small_description">Your steps or calories at a glance.</string>
  <string name="widget_medium_name">Daily overview</string>
  <string name="widget_medium_description">Steps, calories, your weekly goal and your streak.</string>
  <string name="widget_empty_caption">Tap to start</string>
  <string name="widget_empty_message">Open Stepmint to see your steps, calories and goals here.</string>
  <string name="widget_empty_value">0</string>
  <string name="widget_step_goal">of %1$,d steps</string>
  <string name="widget_kcal_left">kcal left</string>
  <string name="widget_kcal_over">kcal over</string>
  <string name="widget_steps">Steps</string>
  <string name="widget_eaten">Eaten</string>
  <string name="widget_week">This week</string>
  <string name="widget_streak">%1$d-day streak</string>
  <string name="widget_number">%1$,d</string>
  <string name="widget_ratio">%1$,d / %2$,d</string>
  <string name="widget_percent">%1$d%%</string>
</resources>
