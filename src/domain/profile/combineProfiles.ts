import { profileSchema, type Profile } from './profile';

/**
 * Returns `winner`, completed with the blood type and allergies of a `loser` from another setup. Setup asks for
 * neither, so their absence from `winner` does not mean that the patient removed them. A completed profile is
 * 1 ms newer than `winner`, so it replaces `winner` on other devices and loses to any later edit.
 */
export function combineProfiles(winner: Profile, loser: Profile | undefined): Profile {
  if (!loser || loser.createdAt === winner.createdAt) return winner;
  const { bloodType = loser.bloodType, allergies = loser.allergies } = winner;
  if (bloodType === winner.bloodType && allergies === winner.allergies) return winner;
  const updatedAt = new Date(Date.parse(winner.updatedAt) + 1).toISOString();
  return profileSchema.parse({ ...winner, bloodType, allergies, updatedAt });
}
