/** `aliases` are the other names that search matches, separated by commas. */
export const tests = {
  potassium: {
    name: 'Potassium',
    aliases: 'K, K+',
    summary: 'A mineral that helps your nerves, muscles and heartbeat work.',
    relevance:
      'It builds up between treatments. A very high or very low level can upset your heart rhythm, often with no warning.',
  },
  sodium: {
    name: 'Sodium',
    aliases: 'Na, salt',
    summary: 'The main salt in your blood. The result shows how salt and water are balanced.',
    relevance:
      'A low number often reflects extra water in the body, and says little about how much salt you eat.',
  },
  bicarbonate: {
    name: 'Bicarbonate',
    aliases: 'CO2, HCO3, carbon dioxide',
    summary: 'A substance that keeps your blood from becoming too acidic.',
    relevance:
      'Failing kidneys clear less acid. Dialysis restores bicarbonate, which helps protect muscle and bone.',
  },
  magnesium: {
    name: 'Magnesium',
    aliases: 'Mg',
    summary: 'A mineral that your muscles, nerves and heart use.',
    relevance: 'Your dialysis fluid, your food and some medications all affect the level.',
  },
  urea: {
    name: 'BUN (urea)',
    aliases: 'blood urea nitrogen',
    summary:
      'A waste that forms when your body uses protein. Labs report it as urea nitrogen (BUN) or as whole urea.',
    relevance:
      'It is usually high on dialysis. Your team reads it together with your diet and how much each treatment clears.',
  },
  creatinine: {
    name: 'Creatinine',
    aliases: 'Cr, SCr',
    summary: 'A waste from your muscles that healthy kidneys remove.',
    relevance:
      'It stays high on dialysis, so your own trend says more than a range. After a transplant it shows how the kidney is working.',
  },
  egfr: {
    name: 'eGFR',
    aliases: 'GFR, filtration rate, kidney function',
    summary: 'An estimate of how much blood your kidneys filter each minute.',
    relevance:
      'It is useful before dialysis and after a transplant. On dialysis the estimate is not reliable.',
  },
  ktvSinglePool: {
    name: 'Kt/V (per session)',
    aliases: 'KtV, spKt/V, adequacy, clearance',
    summary: 'A score for how much urea one hemodialysis session clears, for your body size.',
    relevance: 'The usual minimum assumes three sessions a week. Other schedules have their own goals.',
  },
  ktvStandardWeekly: {
    name: 'Standard Kt/V (weekly)',
    aliases: 'KtV, stdKt/V, adequacy, clearance',
    summary: 'A score for how much urea a whole week of hemodialysis clears.',
    relevance: 'It lets your team compare schedules, such as short daily sessions and three longer ones.',
  },
  ktvPeritonealWeekly: {
    name: 'Kt/V (weekly, PD)',
    aliases: 'KtV, peritoneal, adequacy, clearance',
    summary: 'A score for how much urea your exchanges and your own kidneys clear in a week.',
    relevance: 'Your team weighs it with how you feel, your fluid balance and your other results.',
  },
  ureaReductionRatio: {
    name: 'Urea reduction (URR)',
    aliases: 'ratio, adequacy',
    summary: 'How far your urea falls during one hemodialysis session, as a percent.',
    relevance: 'It is a quick check on a session. The usual minimum assumes three sessions a week.',
  },
  calcium: {
    name: 'Calcium',
    aliases: 'Ca',
    summary:
      'A mineral for your bones, muscles and heart. This is total calcium, which differs from ionized calcium.',
    relevance: 'Your team reads it with phosphorus and PTH. Binders and vitamin D can change it.',
  },
  calciumCorrected: {
    name: 'Calcium (corrected)',
    aliases: 'Ca, adjusted',
    summary: 'Your calcium result, adjusted for the albumin in your blood.',
    relevance: 'Low albumin makes total calcium look lower. The corrected number allows for that.',
  },
  phosphate: {
    name: 'Phosphorus',
    aliases: 'phosphate, P, PO4',
    summary: 'A mineral in many foods and food additives, also called phosphate.',
    relevance:
      'Dialysis removes only part of it. Over time, high levels can weaken bones and harden blood vessels.',
  },
  parathyroidHormone: {
    name: 'PTH',
    aliases: 'parathyroid hormone, iPTH, intact',
    summary: 'A hormone from small glands in your neck that controls calcium and phosphorus.',
    relevance:
      'The goal on dialysis is higher than for other people. Its units differ about ninefold, so check the one on your report.',
  },
  alkalinePhosphatase: {
    name: 'Alkaline phosphatase',
    aliases: 'ALP, alk phos',
    summary: 'An enzyme that comes mostly from your bones and liver.',
    relevance: 'Together with PTH, it hints at how quickly your bones are being rebuilt.',
  },
  vitaminD: {
    name: 'Vitamin D',
    aliases: '25-OH, calcidiol, vit D',
    summary: 'Your body’s store of vitamin D, which helps you absorb calcium.',
    relevance:
      'Low stores are common with kidney disease. The test does not measure active forms such as calcitriol.',
  },
  hemoglobin: {
    name: 'Hemoglobin',
    aliases: 'Hb, Hgb, haemoglobin, anemia',
    summary: 'The protein in red blood cells that carries oxygen.',
    relevance:
      'Failing kidneys signal for fewer red cells, which can leave you tired. The goal on dialysis is lower than for other people.',
  },
  hematocrit: {
    name: 'Hematocrit',
    aliases: 'Hct, PCV, haematocrit, anemia',
    summary: 'The share of your blood that is red blood cells.',
    relevance: 'It moves with hemoglobin. Extra fluid in your body can make it look lower.',
  },
  ferritin: {
    name: 'Ferritin',
    aliases: 'iron stores',
    summary: 'A protein that shows how much iron your body has stored.',
    relevance: 'You need iron to make red blood cells. Infection and inflammation can also raise ferritin.',
  },
  transferrinSaturation: {
    name: 'Iron saturation (TSAT)',
    aliases: 'transferrin, Fe',
    summary: 'How much iron is in your blood and ready to use.',
    relevance: 'Your team reads it with ferritin and hemoglobin when planning anemia care.',
  },
  whiteBloodCells: {
    name: 'White blood cells',
    aliases: 'WBC, leukocytes',
    summary: 'A count of the cells that fight infection.',
    relevance: 'An infection can raise it. Some medications, including transplant medications, can lower it.',
  },
  platelets: {
    name: 'Platelets',
    aliases: 'Plt, thrombocytes',
    summary: 'A count of the small cells that help blood clot.',
    relevance: 'Your team watches it if you bruise or bleed easily, or get heparin during dialysis.',
  },
  albumin: {
    name: 'Albumin',
    aliases: 'protein',
    summary: 'The most common protein in your blood.',
    relevance: 'It reflects nutrition and inflammation. Some is also lost in peritoneal dialysis fluid.',
  },
  cReactiveProtein: {
    name: 'C-reactive protein',
    aliases: 'CRP, inflammation',
    summary: 'A protein that rises when there is inflammation in your body.',
    relevance:
      'It does not show the cause, but it can help explain a change in albumin, ferritin or hemoglobin.',
  },
  glucose: {
    name: 'Glucose',
    aliases: 'blood sugar',
    summary: 'The sugar in your blood at the time of the draw.',
    relevance:
      'Meals and peritoneal dialysis fluid raise it, so a fasting range often does not apply. Icodextrin makes some home meters read falsely high.',
  },
  hemoglobinA1c: {
    name: 'HbA1c',
    aliases: 'A1c, glycated hemoglobin, diabetes',
    summary: 'An estimate of your average blood sugar over two to three months.',
    relevance: 'Anemia and its treatment make it less exact on dialysis, so goals are set for each person.',
  },
  totalCholesterol: {
    name: 'Total cholesterol',
    aliases: 'lipids, TC',
    summary: 'All the kinds of cholesterol in your blood, added together.',
    relevance: 'It is one part of your heart health. A very low level can also reflect poor nutrition.',
  },
  hepatitisBSurfaceAntibody: {
    name: 'Hepatitis B antibody',
    aliases: 'anti-HBs, HBsAb, hep B',
    summary: 'A measure of your protection against hepatitis B, from a vaccine or a past infection.',
    relevance:
      'Protection can fade sooner on dialysis, so clinics and transplant centers check it again from time to time.',
  },
  tacrolimus: {
    name: 'Tacrolimus',
    aliases: 'trough, FK506, Prograf',
    summary: 'The level of this anti-rejection medication just before your next dose.',
    relevance: 'Your transplant team sets your range and changes it over time, so Renday starts with none.',
  },
};
