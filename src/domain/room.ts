import Joi from 'joi';
import { requiredText, TEXT_LIMITS } from './fields';

export interface Room {
  id: string;
  propertyId: string;
  name: string;
  isDefault: boolean;
  sortOrder: number;
}

export const DEFAULT_ROOMS = [
  'Kitchen',
  'Bathroom',
  'Bedroom',
  'Living room',
  'Attic',
  'Basement',
  'Crawl space',
  'Garage',
  'Exterior',
  'Whole property',
];

export function defaultRooms(propertyId: string, newId: () => string): Room[] {
  return DEFAULT_ROOMS.map((name, sortOrder) => ({
    id: newId(),
    propertyId,
    name,
    isDefault: true,
    sortOrder,
  }));
}

export const roomSchema = Joi.object<{ name: string }>({
  name: requiredText('Room name', TEXT_LIMITS.name, 'Enter a room name.'),
});
