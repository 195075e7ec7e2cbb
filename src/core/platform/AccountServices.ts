export interface AccountServices {
  apiBaseUrl: string;
}
