import { array, boolean, type ISchema, number, string } from 'yup';

export const integerField = number().integer().required();
export const nullableIntegerField = integerField.nullable();
export const booleanField = boolean().required();
export const textField = string().defined();
export const nullableTextField = textField.nullable();
export const timestampField = string()
  .required()
  .test('timestamp', '${path} must be an ISO timestamp', (text) => {
    return text === null || !Number.isNaN(Date.parse(text));
  });

export function createEnumField<const Value extends string>(values: readonly Value[]) {
  return string().oneOf(values).required();
}

export function createListField<Item>(itemSchema: ISchema<Item>) {
  return array(itemSchema).required();
}
