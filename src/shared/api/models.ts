export type OwnProfile = {
  id: string;
  email: string;
  display_name: string;
  avatar_path: string | null;
  phone_e164: string | null;
};

export type SessionResponse = { access_token: string; refresh_token: string; profile: OwnProfile };
