export const about = {
  privacy: {
    title: 'Your data is yours',
    message: 'No location, no trackers, and nothing sold.',
    terms: 'Terms of use',
  },
  calculations: {
    title: 'These are estimates',
    message:
      'Stepmint is not a medical device. Ask a doctor before big changes to how you eat or exercise.',
    source: 'Source: {{source}}',
    openSource: 'Read the source',
    topics: {
      distance: {
        title: 'Steps and distance',
        formula: 'distance = steps × stride',
        explanation:
          "Your phone's motion sensor counts the steps. Stride is one step: your height × 0.415 for men, 0.413 for women or 0.414 if not given, and 70 cm without a height. You can set your own in Profile. Walking time assumes 100 steps a minute.",
        source: 'a common pedometer rule of thumb.',
      },
      walking: {
        title: 'Walking calories',
        formula: 'kcal = metres × kg × 0.0005',
        explanation:
          'Each day uses your latest weight up to that day, or else your first one. Without a weigh-in it uses 70 kg and says “estimated”.',
        source: 'a rough factor of 0.5 kcal for each kilogram and kilometre on level ground.',
      },
      workouts: {
        title: 'Workout calories',
        formula: 'kcal = MET × kg × hours',
        explanation:
          'MET compares an activity with sitting still: walk 3.5, run 9.8, cycle 7.5, strength 5 and other 4. You can type your own number instead.',
        source:
          'Ainsworth and others, “2011 Compendium of Physical Activities”, Medicine & Science in Sports & Exercise 43(8).',
      },
      activeKcal: {
        title: 'Active calories',
        formula: 'active = workouts + walking',
        explanation:
          "Steps during a logged walk or run count once, in the workout. Active calories don't raise your food target.",
        source: 'the two formulas above.',
      },
      kcalTarget: {
        title: 'Suggested calorie target',
        formula: 'resting kcal = 10 × kg + 6.25 × cm − 5 × age + s',
        explanation:
          's is 5 for men, −161 for women and −78 if not given. The suggestion is resting kcal × 1.2 plus your recent active calories, less 500 to lose weight or plus 300 to gain. It is never below 1,200 kcal (1,500 for men), and has no deficit under age 18 or with a current or target BMI below 18.5.',
        source: 'Mifflin, St Jeor and others, American Journal of Clinical Nutrition 51(2), 1990.',
      },
      food: {
        title: 'Food',
        formula: 'kcal = grams × kcal per gram',
        explanation:
          'Foods you search for use the USDA table, and protein, carbs and fat scale the same way. A dish marked “estimate” is added up from typical ingredients, so yours may differ. Photo results are AI estimates, so check the portions.',
        source:
          'U.S. Department of Agriculture, Agricultural Research Service, USDA National Nutrient Database for Standard Reference, Release 28.',
      },
      weightTrend: {
        title: 'Weight trend',
        formula: "trend = 0.9 × yesterday's trend + 0.1 × today's weight",
        explanation:
          "Days between weigh-ins are filled in along a straight line. The forecast continues your trend's last 14 days, and appears only while it moves toward your target.",
        source: "John Walker, “The Hacker's Diet”.",
      },
      statistics: {
        title: 'Averages and streaks',
        formula: 'average = total ÷ days with data',
        explanation:
          "Averages leave out today. A period still under way is compared with the same part of the one before. A streak counts days in a row that met that day's step goal, and an unfinished today doesn't break it.",
        source: 'your own records.',
      },
    },
  },
} as const;
