import { IssueScreen } from './IssueScreen';
import { LibraryScreen } from './LibraryScreen';

export const magazineTabs = { Magazines: { screen: LibraryScreen, linking: 'magazines' } };

export const magazineScreens = { Issue: { screen: IssueScreen, linking: 'issues/:issueId' } };
