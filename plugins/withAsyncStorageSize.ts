import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Sets the cap of AsyncStorage's Android database, which defaults to 6 MB. */
const withAsyncStorageSize: ConfigPlugin<{ sizeMb: number }> = (config, { sizeMb }) => {
  // AsyncStorage silently ignores a non-integer value.
  if (!Number.isInteger(sizeMb)) throw new Error(`sizeMb must be an integer; received ${sizeMb}`);

  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter(
        (item) => item.type !== 'property' || item.key !== PROPERTY_KEY,
      ),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeMb) },
    ];
    return modConfig;
  });
};

export default withAsyncStorageSize;
