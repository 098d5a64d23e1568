import type { Timestamp } from '../clock';
import { groupBy } from '../collections';
import { validate } from '../fields';
import { parsed, refused, type Parsed } from '../parsed';
import { propertyForm, propertySchema, type Property } from '../property';
import { defaultRooms, roomSchema, type Room } from '../room';
import { fold } from '../text';
import { nameKey } from './incoming';

export interface Place {
  propertyId: string;
  propertyName: string;
  roomIds: string[];
  roomNames: string[];
}

interface Home {
  property: Property;
  /** By folded name. */
  rooms: Map<string, Room>;
  nextSortOrder: number;
}

function homeOf(property: Property, rooms: Room[] = []): Home {
  return {
    property,
    rooms: new Map(rooms.map(room => [fold(room.name), room])),
    nextSortOrder: (rooms.at(-1)?.sortOrder ?? -1) + 1,
  };
}

/** A list such as "Shed, north" is one room if the property has a room of that name. */
function asRoomsOf(home: Home | undefined, names: string[]): string[] {
  const isKnown = (name: string) => home?.rooms.has(fold(name));
  return !names.every(isKnown) && isKnown(names.join(', ')) ? [names.join(', ')] : names;
}

/** Finds the properties and rooms that rows name, and collects those that are yet to be created. */
export class Places {
  readonly newProperties: Property[] = [];
  readonly newRooms: Room[] = [];
  private readonly homes: Map<string, Home[]>;

  constructor(
    stored: { properties: Property[]; rooms: Room[] },
    private readonly now: Timestamp,
    private readonly newId: () => string,
  ) {
    const rooms = groupBy(stored.rooms, room => room.propertyId);
    const homes = stored.properties.map(property => homeOf(property, rooms.get(property.id)));
    this.homes = groupBy(homes, home => nameKey(home.property.name));
  }

  /** A place that is refused creates nothing. */
  find(propertyName: string, listedRooms: string[]): Parsed<Place> {
    const alike = this.homes.get(nameKey(propertyName)) ?? [];
    const exact = alike.filter(home => home.property.name === propertyName);
    if (alike.length > 1 && exact.length !== 1) {
      return refused(`Several of your properties are named “${propertyName}”. Rename one first.`);
    }
    const known = exact[0] ?? alike[0];
    const names = asRoomsOf(known, listedRooms);
    for (const name of names.filter(each => !known?.rooms.has(fold(each)))) {
      const room = validate(roomSchema, { name });
      if (!room.ok) return refused(Object.values(room.errors).join(' '));
    }
    const home = known ? parsed(known) : this.addProperty(propertyName);
    if (!home.ok) return home;

    const rooms = names.map(
      name => home.value.rooms.get(fold(name)) ?? this.addRoom(home.value, name),
    );
    return parsed({
      propertyId: home.value.property.id,
      propertyName: home.value.property.name,
      roomIds: rooms.map(room => room.id),
      roomNames: rooms.map(room => room.name),
    });
  }

  private addProperty(name: string): Parsed<Home> {
    const type = /\b(apartment|apt|unit|flat)\b/i.test(name) ? 'rentalUnit' : 'house';
    const content = validate(propertySchema, { ...propertyForm(), name, type });
    if (!content.ok) return refused(`Property: ${Object.values(content.errors).join(' ')}`);
    const property = {
      id: this.newId(),
      ...content.value,
      createdAt: this.now,
      updatedAt: this.now,
    };
    const rooms = defaultRooms(property.id, this.newId);
    const home = homeOf(property, rooms);
    this.homes.set(nameKey(name), [home]);
    this.newProperties.push(property);
    this.newRooms.push(...rooms);
    return parsed(home);
  }

  private addRoom(home: Home, name: string): Room {
    const sortOrder = home.nextSortOrder++;
    const room = {
      id: this.newId(),
      propertyId: home.property.id,
      name,
      isDefault: false,
      sortOrder,
    };
    home.rooms.set(fold(name), room);
    this.newRooms.push(room);
    return room;
  }
}
