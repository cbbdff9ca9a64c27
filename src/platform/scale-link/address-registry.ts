import { formatScaleAddress, type ScaleAddress } from '@/domain/scale';

/** Where each scale is. An address has one scale, so that one device can never serve two points. */
export class AddressRegistry {
  private readonly addresses = new Map<string, ScaleAddress>();

  constructor(private readonly onChange: (scaleId: string) => void) {}

  getAddress(scaleId: string): ScaleAddress | undefined {
    return this.addresses.get(scaleId);
  }

  findScaleId(address: ScaleAddress): string | undefined {
    const key = formatScaleAddress(address);
    return [...this.addresses].find(([, other]) => formatScaleAddress(other) === key)?.[0];
  }

  /** Takes the address from the scale that had it. */
  setAddress(scaleId: string, { host, port, protocol }: ScaleAddress): void {
    const address = { host, port, protocol };
    const previousId = this.findScaleId(address);
    if (previousId === scaleId && this.getAddress(scaleId)?.protocol === protocol) return;
    if (previousId !== undefined && previousId !== scaleId) {
      this.addresses.delete(previousId);
      this.onChange(previousId);
    }
    this.addresses.set(scaleId, address);
    this.onChange(scaleId);
  }
}
