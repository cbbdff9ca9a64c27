import { lightFormat } from 'date-fns/lightFormat';

/** `yyyy-MM-dd` in the phone's time zone. Such dates sort as text. */
export function toLocalDate(date: Date | number): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function toLocalDateTime(date: Date | number): string {
  return lightFormat(date, "yyyy-MM-dd'T'HH:mm:ss");
}
