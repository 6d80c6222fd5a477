import { getSpellingKey } from './suggestions';
import { compareByName } from './textFolding';

export interface RoomGroup<Item> {
  /** Equal for all spellings of the room. */
  key: string;
  name: string;
  appliances: Item[];
}

/** Groups the appliances that have a room, the fullest room first. */
export function groupByRoom<Item extends { room: string | null }>(
  appliances: Item[],
): RoomGroup<Item>[] {
  const groupsByKey = new Map<string, RoomGroup<Item>>();
  for (const appliance of appliances) {
    if (appliance.room !== null) {
      const key = getSpellingKey(appliance.room);
      const group = groupsByKey.get(key) ?? { key, name: appliance.room, appliances: [] };
      group.appliances.push(appliance);
      groupsByKey.set(key, group);
    }
  }
  return [...groupsByKey.values()].sort(
    (first, second) =>
      second.appliances.length - first.appliances.length || compareByName(first, second),
  );
}
