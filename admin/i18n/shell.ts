import { defineDictionary } from '@/constants/i18n/defineDictionary';

export const shellDictionary = defineDictionary({
  'zh-TW': {
    name: '編輯後台',
    signInPrompt: '請用編輯帳號登入。',
    email: '電子郵件',
    password: '密碼',
    signIn: '登入',
    signOut: '登出',
    emailInvalid: '請輸入正確的電子郵件。',
    passwordRequired: '請輸入密碼。',
    noRoleTitle: '這個帳號沒有編輯權限',
    noRoleMessage: '請管理員開通後重新登入。',
    reports: '錯誤回報',
    switchLanguage: 'English',
    menu: '選單',
  },
  en: {
    name: 'Back office',
    signInPrompt: 'Sign in with an editor account.',
    email: 'Email',
    password: 'Password',
    signIn: 'Sign in',
    signOut: 'Sign out',
    emailInvalid: 'Enter a valid email address.',
    passwordRequired: 'Enter your password.',
    noRoleTitle: 'This account is not an editor',
    noRoleMessage: 'Ask an administrator for the role, then sign in again.',
    reports: 'Error reports',
    switchLanguage: '中文',
    menu: 'Menu',
  },
});
