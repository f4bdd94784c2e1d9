import {seedRecord} from './seedRecord';

const TEAMS = [
  {
    name: 'Studio Ops',
    hue: 'teal',
    icon: 'office-building-outline',
    logins: ['maya', 'tom', 'aisha', 'owen', 'niamh', 'felix', 'jonas'],
  },
  {
    name: 'Brand',
    hue: 'pink',
    icon: 'palette-outline',
    logins: ['priya', 'sofia', 'maya'],
  },
  {
    name: 'Product',
    hue: 'blue',
    icon: 'rocket-launch-outline',
    logins: ['hana', 'leo', 'tom'],
  },
  {
    name: 'Motion',
    hue: 'yellow',
    icon: 'movie-open-outline',
    logins: ['callum', 'leo'],
  },
];

export const seedAdmin = async orgsByLogin => {
  const {maya} = orgsByLogin;
  for (const {logins, ...data} of TEAMS) {
    const teamId = await seedRecord(maya, {type: 'team', data});
    await maya.admin.setTeamMembers(
      teamId,
      logins.map(login => orgsByLogin[login].userId),
    );
  }
};
