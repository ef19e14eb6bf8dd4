import { Alert } from 'react-native';

import { type Dialogs } from '../services';

export const dialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        // On Android, the back button and a tap outside close the alert.
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
