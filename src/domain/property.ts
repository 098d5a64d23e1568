import Joi from 'joi';
import type { Timestamp } from './clock';
import { choice, optionalText, requiredText, TEXT_LIMITS } from './fields';
import { joined } from './text';

export const PROPERTY_TYPES = {
  house: 'House',
  apartment: 'Apartment',
  rentalUnit: 'Rental unit',
  other: 'Other',
};
export type PropertyType = keyof typeof PROPERTY_TYPES;

export interface PropertyContent {
  name: string;
  type: PropertyType;
  addressText: string | null;
  notes: string | null;
}

export interface Property extends PropertyContent {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface PropertyForm {
  name: string;
  type: PropertyType;
  addressText: string;
  notes: string;
}

export const propertySchema = Joi.object<PropertyContent>({
  name: requiredText('Name', TEXT_LIMITS.name, 'Enter a name.'),
  type: choice(PROPERTY_TYPES, 'Choose a type.'),
  addressText: optionalText('Address', TEXT_LIMITS.line),
  notes: optionalText('Notes', TEXT_LIMITS.notes),
});

export function propertyForm(property?: Property): PropertyForm {
  return {
    name: property?.name ?? '',
    type: property?.type ?? 'house',
    addressText: property?.addressText ?? '',
    notes: property?.notes ?? '',
  };
}

export function describeProperty({ type, addressText }: Property): string {
  return joined([PROPERTY_TYPES[type], addressText]);
}
