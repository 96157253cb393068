/** Each point is a heading and its text. */
export const guide = {
  title: 'Gym guide',
  body: 'The things that nobody writes on the wall. Each page takes a minute, and works offline.',
  notMedical:
    'This guide is about feeling at home in a gym. It isn’t medical advice: for questions about your health, ask a doctor.',
  next: 'Next: {{title}}',
  pages: {
    firstVisit: {
      title: 'Your first visit',
      summary: 'What happens, from the door onwards',
      lead: 'Everyone in the room had a first day. Most of them are thinking about their next set, not about you.',
      points: [
        [
          'Pick a quiet hour',
          'Mid-morning and mid-afternoon are usually calm. Weekday evenings are the busiest.',
        ],
        [
          'Say that you’re new',
          'Tell the front desk. Most gyms will show you round and set up a machine or two with you.',
        ],
        [
          'Arrive with a small plan',
          'Three or four things are plenty. Knowing what comes next is most of feeling confident.',
        ],
        [
          'It’s fine to read the machine',
          'There’s a diagram on the side, and regulars read it too. Start lighter than you think you need to.',
        ],
        [
          'Leave while it’s still fun',
          'Half an hour counts. The only aim of the first visit is that there’s a second.',
        ],
      ],
    },
    whatToBring: {
      title: 'What to bring',
      summary: 'A short list, and nothing to buy',
      lead: 'You almost certainly own everything you need.',
      points: [
        [
          'Clothes you can move in',
          'Any T-shirt with shorts, leggings or joggers. Nobody is checking labels.',
        ],
        ['Clean trainers', 'Closed toes, with soles that haven’t just been through a puddle.'],
        [
          'Water and a small towel',
          'The towel goes between you and the bench. Bring a second if you’ll shower.',
        ],
        [
          'A padlock or a coin',
          'Lockers take one or the other. Leave valuables at home if you can.',
        ],
        [
          'A way to get in',
          'Your pass, or some ID on the first day. Visiting a partner’s gym? Ask about a day pass first.',
        ],
      ],
    },
    etiquette: {
      title: 'Gym etiquette',
      summary: 'Five habits that make you a regular',
      lead: 'It all comes down to leaving things as you’d like to find them.',
      points: [
        [
          'Put it back',
          'Unload the bar and return the dumbbells, even if you found them on the floor.',
        ],
        ['Wipe it down', 'There’s usually a spray and paper nearby. A few seconds will do.'],
        [
          'Give lifters room',
          'Wait until a set is over before you walk close by or ask a question.',
        ],
        [
          'Ask before you take',
          'A towel or a bottle usually means that it’s in use. “Are you using this?” settles it.',
        ],
        [
          'Keep others out of your videos',
          'Check the gym’s rule on filming, and never film in a changing room.',
        ],
      ],
    },
    spotting: {
      title: 'Working in and spotting',
      summary: 'How to share a rack and lend a hand',
      lead: 'Sharing equipment is normal, and it’s how most gym friendships start.',
      points: [
        [
          'Ask “Can I work in?”',
          'It means taking turns: you lift while they rest. If they’re nearly done, they’ll say so.',
        ],
        [
          'Change the weight together',
          'Take a side each. Different weights are no bother to anyone.',
        ],
        [
          'Agree before a spot',
          'How many reps? Do they want help lifting the bar out? What will they say when they need you?',
        ],
        [
          'Stay close, hands off',
          'Watch every rep. Help only when you’re asked, or when the bar stops or sinks.',
        ],
        [
          'You can say no',
          'If the weight looks like more than you could help with, say so. Staff can spot, and can show you the safety bars.',
        ],
      ],
    },
    meetingSafely: {
      title: 'Meeting someone new',
      summary: 'Keep a first session easy and safe',
      lead: 'Liftkin doesn’t check anyone’s identity or age, so take the care you would with any stranger.',
      points: [
        ['Meet inside the gym', 'Choose a staffed hour, and make your own way there and back.'],
        [
          'Tell someone',
          'Let a friend know where you’ll be and who with. If you’re under 18, tell a parent or carer.',
        ],
        [
          'Keep the chat here',
          'Nobody needs your number, your address or your money to train with you.',
        ],
        [
          'You set your own weights',
          'A good partner never pushes you into a lift, and asks before touching you.',
        ],
        [
          'Leave whenever you like',
          'You don’t owe a reason. Block and Report are on every profile and chat, and the other person isn’t told.',
        ],
      ],
    },
    glossary: {
      title: 'Glossary',
      summary: 'Reps, sets and the rest of the jargon',
      lead: 'Enough to follow any conversation at the rack.',
      points: [
        ['3 × 10', 'Three sets of ten reps.'],
        ['AMRAP', 'As many reps, or rounds, as possible.'],
        ['Barbell', 'The long bar that takes plates. A full-size one weighs 20 kg by itself.'],
        ['Clips', 'The collars that stop plates sliding off the bar.'],
        ['Compound', 'An exercise that moves several joints at once, like a squat.'],
        ['Deload', 'An easier week, taken on purpose.'],
        ['Form', 'The way you do a movement.'],
        ['PB or PR', 'Personal best, or personal record.'],
        ['Rack', 'The frame that holds a barbell at the height you need.'],
        ['Rep', 'One repetition of a movement.'],
        ['RPE', 'How hard a set felt, out of 10.'],
        ['Set', 'A group of reps, followed by a rest.'],
        ['Split', 'How someone divides their training over a week.'],
        ['Spot', 'To stand by during a lift, ready to help.'],
        ['Superset', 'Two exercises back to back, with the rest afterwards.'],
      ],
    },
  },
} as const;
