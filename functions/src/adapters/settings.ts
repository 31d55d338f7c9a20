interface Setting {
  name: string;
  value: () => string;
}

/** Settings have values only while a function runs, so call this on use and not on import. */
export function requireSetting(setting: Setting): string {
  const value = setting.value();
  if (!value) throw new Error(`The setting ${setting.name} is missing or empty`);
  return value;
}
