import { Share } from 'react-native';

export const shareText = (message: string): Promise<'shared' | 'copied'> => Share.share({ message }).then(() => 'shared');
