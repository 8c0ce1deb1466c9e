// False inside something that is on its way out, such as a closing sheet, so that it does no more work.
import { createContext } from 'react';

export const ActiveContext = createContext(true);
