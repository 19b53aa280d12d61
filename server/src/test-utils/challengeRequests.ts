import { randomUUID } from 'node:crypto';

export const DRAFT = { name: 'New Year Miles', startDate: '2027-01-08', endDate: '2027-01-14' };

export function createChallenge(user, fields = {}) {
  return user.api.post('/v1/challenges').send({ id: randomUUID(), ...DRAFT, ...fields });
}

export function joinChallenge(user, challenge) {
  return user.api.post(`/v1/invites/${challenge.inviteCode}/join`);
}

/** Creates a challenge that the named users join in order, so the first is its owner. */
export async function seedChallenge(app, displayNames, draft = {}) {
  const users = await Promise.all(displayNames.map(app.addUser));
  const [owner, ...friends] = users;
  const { body: challenge } = await createChallenge(owner, draft).expect(201);
  for (const friend of friends) {
    await joinChallenge(friend, challenge).expect(200);
  }
  return [challenge, ...users];
}

export function removeParticipant(user, challenge, userId) {
  return user.api.delete(`/v1/challenges/${challenge.id}/participants/${userId}`);
}

export function uploadSteps(user, dailySteps) {
  return user.api.put('/v1/daily-steps').send({ dailySteps });
}

export async function getLeaderboard(user, challenge) {
  return (await user.api.get(`/v1/challenges/${challenge.id}/leaderboard`).expect(200)).body;
}
