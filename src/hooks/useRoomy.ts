import { use } from 'react';
import { RoomyContext } from '../providers/contexts';

/** False on a short phone or with large text, where pictures give way to words and buttons. */
export const useRoomy = () => use(RoomyContext);
