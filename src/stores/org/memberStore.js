import {createStore} from 'zustand/vanilla';

const PROFILE_QUERY = {type: 'member_profile', limit: 500};
const TEAM_QUERY = {type: 'team', limit: 500, includeChildren: false};

const nameCollator = new Intl.Collator();
const compareByName = (first, second) =>
  nameCollator.compare(first.name, second.name);

const hasSameContent = (first, second) =>
  JSON.stringify(first) === JSON.stringify(second);

/**
 * Joins the snapshot's members with their encrypted profiles and teams. `membersById` includes removed
 * members; `members` (active only) and `teams` are sorted by name.
 */
export const createMemberStore = org => {
  const {records} = org;
  const store = createStore(() => ({members: [], membersById: {}, teams: []}));
  let previousInputs = [];

  const updateState = () => {
    const inputs = [
      org.snapshot.getSnapshot()?.members,
      records.listRecords('member_profile'),
      records.listRecords('team'),
    ];
    if (inputs.every((input, index) => input === previousInputs[index])) {
      return;
    }
    previousInputs = inputs;
    const [memberships = [], profiles, teamRecords] = inputs;
    const profilesByUserId = new Map(
      profiles.map(profile => [profile.authorId, profile.data]),
    );
    const teams = teamRecords
      .map(team => ({
        ...team.data,
        id: team.id,
        memberIds: memberships
          .filter(member => member.teamIds.includes(team.id))
          .map(member => member.userId),
      }))
      .sort(compareByName);

    const members = memberships.map(({displayName, ...membership}) => {
      const profile = profilesByUserId.get(membership.userId);
      const member = {
        ...membership,
        name: profile?.displayName ?? displayName,
        avatar: profile?.avatar,
        publicKey: profile?.publicKey,
        teamNames: teams
          .filter(team => membership.teamIds.includes(team.id))
          .map(team => team.name),
      };
      // An unchanged member keeps its identity, so that its rows do not re-render.
      const previousMember = store.getState().membersById[member.userId];
      return hasSameContent(member, previousMember) ? previousMember : member;
    });

    store.setState({
      teams,
      members: members
        .filter(member => member.status === 'active')
        .sort(compareByName),
      membersById: Object.fromEntries(
        members.map(member => [member.userId, member]),
      ),
    });
  };

  records.store.subscribe(updateState);
  org.snapshot.store.subscribe(updateState);

  return {
    store,
    synchronize: () =>
      Promise.all([
        records.loadAllPages(PROFILE_QUERY),
        records.loadAllPages(TEAM_QUERY),
      ]),
    /** Returns the current public keys by user id. They come from records, which the server cannot forge. */
    loadPublicKeys: async () => {
      await org.snapshot.refreshSnapshot();
      await records.pullChanges();
      // A member without a profile gets no grant, so a cache reset during the load must repeat it.
      do {
        await records.loadAllPages(PROFILE_QUERY);
        await records.reloadUnreadableRecords();
      } while (records.getQueryProgress(PROFILE_QUERY)?.hasMore !== false);
      // After an identity reset, the profile holds the lost key until its member redeems an invite.
      const keyHolders = store
        .getState()
        .members.filter(member => member.hasKeys);
      return new Map(
        keyHolders.map(member => [member.userId, member.publicKey]),
      );
    },
  };
};
