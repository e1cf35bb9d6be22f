export const onLive = {
  async 'connection:changed'(actor, { userId }) {
    const { relation } = await actor.get(`/users/${userId}`);
    if (relation.state === 'incoming')
      await actor.post(`/connections/${relation.connectionId}/accept`);
  },
};
