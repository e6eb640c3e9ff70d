# Each key is read by the speech synthesizer as its value.
Pingxi: Ping she
Tainan: Tie non
Taichung: Tie chung
Taitung: Tie tung
Kaohsiung: Gow shung
Hualien: Hwa lee en
Yunlin: Yoon lin
Xiaoliuqiu: Shao leo cho
Dajia: Dah jah
Mazu: Mah zoo
Mochi: Moe chee
Amis: Ah meece
Mia: Mee uh
Taipei 101: Taipei one oh one
1980s: nineteen eighties
Formosan: for mow sun
I close: I cloze
ached: ache t
graduate: grad jew ate
import: im port
emails: e mails
Emails: e mails
Alishan: Ah lee shawn
