/** Oldest first. `reactions` and `poll` list the logins per emoji and per option; `acknowledgedBy` pins the post. */
export const POSTS = [
  {
    author: 'maya',
    age: {days: 9},
    body: [
      'Welcome to our own corner of the internet. It’s only us in here, so share away.',
      'A few things worth knowing. Everything you post is locked on your phone before it leaves, and it lives in the studio’s own drive. Direct messages stay between the two of you: not even I can read them.',
      'Holidays and shifts are under Work, socials are under Events, and the handbook is still at https://handbook.northlight.example. Shout if anything looks odd.',
    ].join('\n\n'),
    reactions: {'❤️': ['tom', 'priya', 'leo'], '🎉': ['aisha', 'owen']},
  },
  {
    author: 'niamh',
    age: {days: 6},
    body: 'Lunchtime walking club: which day suits you?',
    poll: {
      Tuesday: ['owen', 'felix'],
      Wednesday: ['niamh', 'sofia', 'leo'],
      Friday: ['jonas'],
    },
  },
  {
    author: 'leo',
    age: {days: 4},
    body: 'Bring-your-dog day has been a complete success. No work was done.',
    photos: ['pets-two-dogs'],
    reactions: {'❤️': ['sofia', 'niamh', 'priya'], '😂': ['maya', 'callum']},
    comments: [
      {
        author: 'felix',
        age: {days: 4},
        body: 'The small one chaired the stand-up.',
      },
    ],
  },
  {
    author: 'callum',
    age: {days: 3},
    body: 'First cut of the travel reel. Sound on! @Leo Chen did the grade.',
    video: 'demo-video.mp4',
    reactions: {'❤️': ['leo', 'tom'], '🔥': ['priya', 'sofia', 'jonas']},
  },
  {
    author: 'maya',
    age: {days: 2},
    body: 'The top floor is finally open. Big table, soft sofas and the best light in the building. Come up!',
    photos: ['people-lounge-chat', 'office-meeting-room'],
    reactions: {'❤️': ['aisha', 'tom', 'niamh', 'felix']},
    comments: [
      {
        author: 'tom',
        age: {days: 2},
        body: 'I even found eight matching chairs.',
      },
    ],
  },
  {
    author: 'maya',
    age: {days: 1, hours: 1},
    body: 'We won the Tidewater pitch!\nCake in the kitchen at 4. Thank you, all of you.',
    reactions: {'🎉': ['tom', 'priya', 'callum', 'sofia']},
    acknowledgedBy: [
      'felix',
      'callum',
      'sofia',
      'aisha',
      'leo',
      'owen',
      'niamh',
    ],
  },
  {
    author: 'sofia',
    age: {days: 1},
    body: 'The risograph prints have arrived! Yours is on your desk.',
    reactions: {'❤️': ['priya', 'hana']},
  },
  {
    author: 'aisha',
    age: {hours: 3},
    body: 'The coffee machine lives! Huge thanks to @Owen Price and his very small screwdriver.',
    photos: ['food-espresso'],
    reactions: {'❤️': ['owen'], '🙏': ['tom', 'jonas', 'leo']},
  },
  {
    author: 'callum',
    age: {hours: 1},
    body: 'What are we eating at the summer party?',
    poll: {
      'Wood-fired pizza': ['maya', 'callum', 'leo', 'hana', 'felix'],
      'Sri Lankan hoppers': ['aisha', 'sofia', 'niamh'],
      'Proper barbecue': ['owen'],
    },
    reactions: {'🍕': ['leo', 'hana', 'felix'], '😋': ['aisha', 'sofia']},
    comments: [
      {
        author: 'owen',
        age: {minutes: 48},
        body: 'I stand alone, and I stand by it.',
      },
    ],
  },
  {
    author: 'hana',
    age: {minutes: 34},
    body: 'First day! Come and say hello 👋',
    photos: ['people-team-laptops'],
    reactions: {'❤️': ['tom', 'leo'], '👋': ['maya', 'aisha', 'sofia']},
    comments: [
      {
        author: 'leo',
        age: {minutes: 30},
        body: 'Welcome! @Maya Okafor knows where the good biscuits are.',
      },
    ],
  },
  {
    author: 'priya',
    age: {minutes: 25},
    body: 'Still thinking about that 5 am sunrise. Best retreat yet, blisters and all 🥾',
    photos: [
      'people-friends-valley-view',
      'outdoors-summit-sunrise',
      'outdoors-green-valley',
      'people-hikers-highlands',
      'outdoors-snow-hike',
    ],
    reactions: {
      '❤️': ['tom', 'sofia', 'leo', 'maya', 'jonas', 'hana'],
      '😍': ['aisha', 'niamh', 'callum'],
      '🙌': ['owen', 'felix'],
    },
    comments: [
      {
        author: 'jonas',
        age: {minutes: 21},
        body: 'That’s me up there, pretending my knees were fine.',
        reactions: {'❤️': ['maya', 'priya', 'tom', 'aisha']},
      },
      {
        author: 'aisha',
        age: {minutes: 14},
        body: 'That sky is our next colour palette.',
        reactions: {'❤️': ['priya', 'sofia']},
      },
      {
        author: 'tom',
        age: {minutes: 9},
        body: 'Printing this one for reception.',
        reactions: {'❤️': ['priya']},
      },
    ],
  },
];
