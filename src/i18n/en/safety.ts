export const safety = {
  careTeam: 'Call your care team now',
  emergency: 'Call emergency services now',
};
