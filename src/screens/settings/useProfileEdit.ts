import { useQuery } from '../../contexts/useQuery';
import { useWrite } from '../../contexts/useWrite';
import type { Profile } from '../../domain/profile/profile';
import { findProfile, updateProfile } from '../../services/profile.service';

interface ProfileEdit {
  profile: Partial<Profile>;
  /** Returns false when the write failed or was refused. */
  saveChanges(changes: Partial<Profile>): boolean;
}

/** Gives a settings sheet the profile and a save that shows `savedMessage`. */
export function useProfileEdit(savedMessage: string): ProfileEdit {
  const runWrite = useWrite();
  return {
    profile: useQuery(findProfile) ?? {},
    saveChanges: (changes) =>
      runWrite({ write: (runtime) => updateProfile(runtime, changes), message: savedMessage }),
  };
}
