export const widget = {
  title: 'Widget',
  choices: { steps: 'Steps', calories: 'Calories' },
  choiceSection: 'Show in the ring',
  small: 'Small widget',
  detailSection: 'With more detail',
  medium: 'Medium widget',
  ofStepGoal: 'of {{stepGoal}} steps',
  kcalLeft: 'kcal left',
  kcalOver: 'kcal over',
  steps: 'Steps',
  eaten: 'Eaten',
  thisWeek: 'This week',
  ratio: '{{value}} / {{goal}}',
  percent: '{{percent}}%',
  instructionsSection: 'Add it to your home screen',
  instructions: {
    ios: [
      'Touch and hold an empty spot on your Home Screen.',
      'Tap Edit, then Add Widget. On older iPhones, tap +.',
      'Search for Stepmint, pick a size and tap Add Widget.',
    ],
    android: [
      'Touch and hold an empty spot on your home screen.',
      'Tap Widgets and find Stepmint.',
      'Drag the size you like into place.',
    ],
  },
  footnote:
    'Widgets update as you use Stepmint and now and then in the background. They start from zero at midnight.',
} as const;
