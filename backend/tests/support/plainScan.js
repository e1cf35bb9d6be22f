import { crc32 } from 'node:zlib';
import { ageAt } from '#core/age.js';
import { compatibilityOf } from '../../app/matching/compatibility.js';
import { coarsePosition, distanceKm } from '../../app/matching/geo.js';
import { unpackProfile } from '../../app/matching/packedProfile.js';

function wants(member, other, now) {
  const age = ageAt(other.birthDate, now);
  return member.interestedIn.includes(other.gender) && age >= member.ageMin && age <= member.ageMax;
}

function isInRange(viewer, member) {
  if (viewer.lat === null) return true;
  if (member.lat === null) return false;
  const position = member.showDistance ? member : coarsePosition(member);
  return distanceKm(viewer, position) <= viewer.distanceKm;
}

const fits = (viewer, member, now) =>
  (viewer.intent === member.intent || viewer.intent === 'both' || member.intent === 'both') &&
  wants(viewer, member, now) &&
  wants(member, viewer, now) &&
  isInRange(viewer, member);

/** Discover's whole order, worked out the slow and obvious way, to hold the index against. */
export function plainScan({ viewer, members, now }) {
  const tie = ({ id }) => (crc32(id) ^ crc32(viewer.id)) >>> 1;
  return members
    .filter((member) => member.id !== viewer.id && member.discoverable && fits(viewer, member, now))
    .map((member) => ({
      id: member.id,
      compatibility: compatibilityOf(unpackProfile(viewer), unpackProfile(member)),
    }))
    .sort(
      (a, b) =>
        (b.compatibility ?? -1) - (a.compatibility ?? -1) ||
        tie(b) - tie(a) ||
        (a.id < b.id ? -1 : 1),
    );
}
