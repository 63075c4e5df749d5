/** Each method rejects when the device has no app for the link. */
export interface LinkService {
  dialPhoneNumber(digits: string): Promise<void>;
  composeSms(digits: string): Promise<void>;
  openWebPage(url: string): Promise<void>;
}
