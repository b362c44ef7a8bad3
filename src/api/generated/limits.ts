// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const limits = {
  "QuizOptionInput": {
    "text": 80
  },
  "CodeRequest": {
    "email": 254
  },
  "CodeVerification": {
    "email": 254
  },
  "RefreshTokenInput": {
    "refreshToken": 200
  },
  "EntryInput": {
    "photoUrl": 500,
    "title": 80,
    "fullName": 80,
    "phone": 40,
    "note": 300
  },
  "ContestInput": {
    "title": 80,
    "rulesMd": 5000,
    "prizes": 1000,
    "coverUrl": 500
  },
  "ReasonInput": {
    "reason": 300
  },
  "ResultsInput": {
    "entryIds": 10
  },
  "NotificationSettings": {
    "mutedCategories": 5
  },
  "DeviceToken": {
    "pushId": 500
  },
  "NewSetupInput": {
    "title": 80,
    "photoUrls": 10,
    "gearItems": 50
  },
  "GearItemInput": {
    "brand": 40,
    "model": 80,
    "notes": 200
  },
  "SetupInput": {
    "title": 80,
    "photoUrls": 10,
    "gearItems": 50
  },
  "AvatarInput": {
    "photoUrl": 500
  },
  "ReportInput": {
    "reason": 300
  },
  "VisibilityInput": {
    "reason": 300
  },
  "SuspensionInput": {
    "reason": 300
  },
  "WalletAdjustmentInput": {
    "delta": 100000,
    "reason": 300
  },
  "AddressBook": {
    "items": 10
  },
  "AddressInput": {
    "recipient": 80,
    "phone": 40,
    "line": 160,
    "ward": 80,
    "district": 80,
    "province": 80
  },
  "RedemptionInput": {
    "cost": 1000000
  },
  "GiftInput": {
    "name": 80,
    "description": 500,
    "imageUrl": 500,
    "cost": 1000000,
    "stock": 100000
  },
  "GiftUpdate": {
    "name": 80,
    "description": 500,
    "imageUrl": 500,
    "cost": 1000000,
    "stock": 100000
  },
  "ShipmentInput": {
    "trackingCode": 60
  },
  "MonthlyPrizeInput": {
    "sponsor": 60,
    "name": 80,
    "quantity": 100
  },
  "GiveawayInput": {
    "title": 80,
    "prize": 120,
    "rulesMd": 5000,
    "imageUrl": 500
  },
  "QuizQuestionInput": {
    "text": 200,
    "correctOptionIndex": 3
  },
  "QuizInput": {
    "title": 80,
    "rulesMd": 5000,
    "questionSeconds": 60,
    "questions": 20
  },
  "PostInput": {
    "permalink": 2000,
    "excerpt": 300,
    "imageUrl": 500,
    "likes": 100000000,
    "comments": 100000000,
    "shares": 100000000
  }
};
