export interface RegionSettings {
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstDayOfWeek: number;
}

export interface Region {
  getSettings(): RegionSettings;
}
