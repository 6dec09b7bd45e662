import {buildSearchText} from '../../text/search.js';

/**
 * Inserts or replaces `profiles`, whose member IDs are distinct and upper-case.
 *
 * @param {{memberId: string, displayName: string, referralUrl: string,
 *   photoUrl: string | null, verifiedSubdomain: string | null}[]} profiles
 */
export const saveProfiles = (pool, profiles) =>
  pool.query(
    `INSERT INTO profiles
       (member_id, display_name, referral_url, photo_url, verified_subdomain, search_text)
     SELECT * FROM unnest($1::text[], $2::text[], $3::text[], $4::text[], $5::text[], $6::text[])
     ON CONFLICT (member_id) DO UPDATE SET
       display_name = excluded.display_name, referral_url = excluded.referral_url,
       photo_url = excluded.photo_url, verified_subdomain = excluded.verified_subdomain,
       search_text = excluded.search_text`,
    [
      profiles.map(profile => profile.memberId),
      profiles.map(profile => profile.displayName),
      profiles.map(profile => profile.referralUrl),
      profiles.map(profile => profile.photoUrl),
      profiles.map(profile => profile.verifiedSubdomain),
      profiles.map(profile =>
        buildSearchText(profile.memberId, profile.displayName),
      ),
    ],
  );
