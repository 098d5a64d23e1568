import Joi from 'joi';
import { formatDecimal, parseQuantity, type DecimalSeparator } from '../decimal';
import { optional, optionalText, readText, TEXT_LIMITS } from '../fields';
import type { Formatter } from '../formatter';
import { joined } from '../text';
import type { Fact } from './base';

export const MAX_PRODUCTS = 20;

export interface Product {
  product: string | null;
  brand: string | null;
  /** Exactly as entered, spaces included. */
  registrationNo: string | null;
  quantity: number | null;
  unit: string | null;
}

export type ProductForm = Record<keyof Product, string>;

export const BLANK_PRODUCT: ProductForm = {
  product: '',
  brand: '',
  registrationNo: '',
  quantity: '',
  unit: '',
};

const isFilledIn = (product: Product) => Object.values(product).some(value => value !== null);

export const productsField = Joi.array()
  .items(
    Joi.object({
      product: optionalText('Product', TEXT_LIMITS.line),
      brand: optionalText('Brand', TEXT_LIMITS.line),
      registrationNo: optional(text => readText(text, 'Registration number', TEXT_LIMITS.line)),
      quantity: optional((text, context) => parseQuantity(text, context.decimalSeparator)),
      unit: optionalText('Unit', TEXT_LIMITS.name),
    }),
  )
  .max(MAX_PRODUCTS)
  .message(`A treatment can have at most ${MAX_PRODUCTS} products.`)
  .custom((products: Product[]) => products.filter(isFilledIn));

export function productForm(product: Product, separator: DecimalSeparator): ProductForm {
  return {
    product: product.product ?? '',
    brand: product.brand ?? '',
    registrationNo: product.registrationNo ?? '',
    quantity: product.quantity === null ? '' : formatDecimal(product.quantity, separator),
    unit: product.unit ?? '',
  };
}

export function describeQuantity({ quantity, unit }: Product, format: Formatter): string {
  return joined([quantity !== null && format.number(quantity), unit], ' ');
}

export function productFacts(product: Product, format: Formatter): Fact[] {
  return [
    ['Product', product.product],
    ['Brand', product.brand],
    ['EPA registration number', product.registrationNo],
    ['Quantity', describeQuantity(product, format)],
  ];
}
