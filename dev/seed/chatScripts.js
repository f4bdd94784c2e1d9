const DAY = 24 * 60;

/**
 * The demo's conversations. A message is `[author, minutesAgo, body, extras?]`, where `extras` has any of `photos`,
 * `replyToIndex` and `reactions`. `readCounts` limits how many messages a participant has read; the default is all.
 */
export const CHAT_SCRIPTS = [
  {
    logins: ['maya', 'aisha'],
    readCounts: {aisha: 1},
    messages: [
      [
        'aisha',
        3 * DAY + 12,
        'I’ve locked myself out of the supply cupboard again 🙈',
      ],
      ['maya', 3 * DAY, 'Spare keys are in the top drawer'],
    ],
  },
  {
    logins: ['hana', 'callum'],
    report: {
      reason: 'spam',
      body: 'I’ve said no twice and the messages keep coming. I wonder if someone else has got into his account.',
    },
    messages: [
      [
        'callum',
        2 * DAY + 30,
        'Want to triple your savings by Friday? I know a way',
      ],
      ['hana', 2 * DAY + 10, 'No thanks, not for me'],
      ['callum', DAY + 200, 'Last chance. Just send £200 and I’ll do the rest'],
      ['hana', DAY + 190, 'Please stop sending me these'],
      ['callum', DAY + 188, 'You’ll regret missing out 💸'],
    ],
  },
  {
    logins: ['maya', 'leo'],
    messages: [
      ['maya', DAY + 95, 'How was the long weekend?'],
      [
        'leo',
        DAY + 90,
        '',
        {
          photos: ['outdoors-puffin', 'outdoors-ice-cave'],
          reactions: {maya: '❤️'},
        },
      ],
    ],
  },
  {
    logins: ['maya', 'jonas'],
    messages: [
      [
        'jonas',
        DAY + 8,
        'Handover notes are done. Two weeks off from tonight!',
      ],
      ['maya', DAY, 'Enjoy every minute of it'],
    ],
  },
  {
    team: 'Product',
    readCounts: {tom: 1},
    messages: [
      ['tom', 150, 'Prototype is ready for a poke'],
      ['leo', 140, 'The new onboarding feels so much quicker'],
    ],
  },
  {
    team: 'Brand',
    readCounts: {maya: 2},
    messages: [
      ['priya', DAY + 40, 'Tidewater proofs went to the printer'],
      ['maya', DAY + 35, 'Fingers crossed for that orange 🤞'],
      ['sofia', 44, 'The proofs look gorgeous', {reactions: {priya: '🎉'}}],
    ],
  },
  {
    logins: ['maya', 'priya'],
    readCounts: {maya: 0},
    messages: [
      ['priya', 21, 'I’ve had a thought about the logo'],
      ['priya', 20, 'Got five minutes before the crit?'],
    ],
  },
  {
    team: 'Studio Ops',
    readCounts: {maya: 3},
    messages: [
      [
        'owen',
        DAY + 20,
        'Fire alarm test tomorrow. Please don’t evacuate this time, Felix',
        {reactions: {tom: '😂', niamh: '😂', felix: '🙏'}},
      ],
      ['felix', DAY + 17, 'It was very convincing'],
      ['maya', DAY + 15, 'Thanks, Owen. I’ll warn the clients'],
      ['niamh', 12, 'Who’s around to sign for the samples?'],
      ['aisha', 8, 'I am!', {replyToIndex: 3}],
      ['aisha', 7, 'Courier’s due at 11'],
    ],
  },
  {
    logins: ['maya', 'tom'],
    readCounts: {tom: 4},
    messages: [
      ['maya', 14, 'Morning! Where’s the workshop?'],
      ['maya', 13, 'Tidewater arrive at 11'],
      ['tom', 11, 'Top floor is ready', {photos: ['office-meeting-room']}],
      [
        'tom',
        10,
        'I even found eight matching chairs',
        {reactions: {maya: '😂'}},
      ],
      ['maya', 3, 'Oh, that’s perfect', {replyToIndex: 2}],
      ['maya', 2, 'I’ll bring pastries'],
    ],
  },
];
