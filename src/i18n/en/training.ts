/** A `phrase` is the form for the middle of a sentence. */
export const training = {
  goals: {
    strength: { label: 'Strength', phrase: 'strength', description: 'Lift heavier over time' },
    muscle: { label: 'Build muscle', phrase: 'muscle', description: 'Add size and shape' },
    fat_loss: { label: 'Fat loss', phrase: 'fat loss', description: 'Move more and get leaner' },
    endurance: { label: 'Endurance', phrase: 'endurance', description: 'Go further, for longer' },
    general: {
      label: 'General fitness',
      phrase: 'general fitness',
      description: 'Stay active and feel good',
    },
  },
  levels: {
    beginner: {
      label: 'Beginner',
      phrase: 'beginner',
      description: 'New, or back after a long break',
    },
    intermediate: {
      label: 'Intermediate',
      phrase: 'intermediate',
      description: 'A steady routine for six months or more',
    },
    advanced: {
      label: 'Advanced',
      phrase: 'advanced',
      description: 'Years in, and I plan my own training',
    },
  },
  slots: {
    early_morning: { label: 'Early', phrase: 'early mornings' },
    morning: { label: 'Morning', phrase: 'mornings' },
    midday: { label: 'Midday', phrase: 'lunchtimes' },
    afternoon: { label: 'Afternoon', phrase: 'afternoons' },
    evening: { label: 'Evening', phrase: 'evenings' },
    late: { label: 'Late', phrase: 'late nights' },
  },
  styles: {
    powerlifting: {
      label: 'Powerlifting',
      description: 'Squat, bench and deadlift',
    },
    bodybuilding: {
      label: 'Bodybuilding',
      description: 'A few muscle groups at a time',
    },
    olympic_lifting: {
      label: 'Olympic lifting',
      description: 'Snatch, and clean and jerk',
    },
    calisthenics: {
      label: 'Calisthenics',
      description: 'Pull-ups, dips and bodyweight skills',
    },
    conditioning: {
      label: 'Conditioning',
      description: 'Circuits and intervals',
    },
    running: { label: 'Running', description: 'Treadmill, track or road' },
    machines: { label: 'Machines', description: 'Weight stacks and cables' },
    classes: { label: 'Classes', description: 'In a group, with an instructor' },
  },
  statuses: {
    new_here: { label: 'New here' },
    open_to_partner: { label: 'Open to a partner' },
    need_spot: { label: 'Need a spot' },
    solo: { label: 'Training solo' },
  },
  bands: {
    under_2km: { label: 'Under 2 km' },
    '2_5km': { label: '2–5 km' },
    '5_10km': { label: '5–10 km' },
  },
  fields: {
    goal: 'Main goal',
    level: 'Experience',
    slots: 'Usual times',
    styles: 'Training styles',
  },
  helpsBeginners: 'Happy to help beginners',
  sharedStyle: '{{style}}, like you',
  sharedSlots: 'You both train {{slots}}',
  noSharedSlots: 'No times in common: {{name}} trains {{slots}}',
  usualSlots: 'Usually trains {{slots}}',
} as const;
