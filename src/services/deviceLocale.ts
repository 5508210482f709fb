import type { NumberSeparators } from '../domain/money/parseNumber';

export interface DeviceLocale {
  getNumberSeparators(): NumberSeparators;
  /** An IANA name, such as `America/Chicago`. */
  getTimeZone(): string;
}
